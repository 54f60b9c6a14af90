from datetime import date, timedelta
from typing import Any

from dev.demo.routine_history import seed_history
from starnest.core.clock import get_current_time
from starnest.households.models import Household, Member
from starnest.rewards.services import create_reward, set_goal
from starnest.routines.models import Block, Recurrence
from starnest.routines.services.excused_periods import create_excused_period
from starnest.routines.services.routines import create_routines

EVERY_DAY = 0b1111111
WEEKDAYS = 0b0011111
WEEKEND = 0b1100000
SATURDAY = 0b0100000

MAKE_BED = ("Make bed", "🛏️", 1)
GET_DRESSED = ("Get dressed", "👕", 1)
EAT_BREAKFAST = ("Eat breakfast", "🥣", 1)
BRUSH_TEETH = ("Brush teeth", "🪥", 2)
PACK_BAG = ("Pack school bag", "🎒", 2)
FEED_DOG = ("Feed the dog", "🐶", 2)
SHOES_ON = ("Shoes on", "👟", 1)
HOMEWORK = ("Homework", "📝", 3)
PIANO = ("Piano practice", "🎹", 2)
EMPTY_LUNCHBOX = ("Empty lunchbox", "🥪", 1)
PLAY_OUTSIDE = ("Play outside", "🌳", 1)
TIDY_TOYS = ("Tidy toys", "🧸", 2)
WATER_PLANTS = ("Water the plants", "🪴", 2)
BATH = ("Bath time", "🛁", 1)
PYJAMAS = ("Pyjamas on", "😴", 1)
READ = ("Read a chapter", "📖", 2)
STORY = ("Choose a story", "📚", 1)
RECYCLING = ("Take out the recycling", "♻️", 3)

# For each child in order: (title, days, block, tasks).
ROUTINES = [
    [
        (
            "School morning",
            WEEKDAYS,
            Block.MORNING,
            [MAKE_BED, EAT_BREAKFAST, BRUSH_TEETH, PACK_BAG],
        ),
        ("Weekend morning", WEEKEND, Block.MORNING, [MAKE_BED, GET_DRESSED, BRUSH_TEETH]),
        ("After school", WEEKDAYS, Block.AFTERNOON, [EMPTY_LUNCHBOX, HOMEWORK, PIANO]),
        ("Weekend jobs", WEEKEND, Block.AFTERNOON, [WATER_PLANTS, PIANO]),
        ("Bedtime", EVERY_DAY, Block.EVENING, [PYJAMAS, BRUSH_TEETH, READ]),
    ],
    [
        (
            "Good morning",
            EVERY_DAY,
            Block.MORNING,
            [GET_DRESSED, EAT_BREAKFAST, BRUSH_TEETH, FEED_DOG],
        ),
        ("Afternoon", EVERY_DAY, Block.AFTERNOON, [PLAY_OUTSIDE, TIDY_TOYS]),
        ("Bedtime", EVERY_DAY, Block.EVENING, [BATH, PYJAMAS, BRUSH_TEETH, STORY]),
    ],
    [
        ("Good morning", EVERY_DAY, Block.MORNING, [GET_DRESSED, BRUSH_TEETH, SHOES_ON]),
        ("Tidy-up time", EVERY_DAY, Block.AFTERNOON, [TIDY_TOYS]),
        ("Bedtime", EVERY_DAY, Block.EVENING, [BATH, BRUSH_TEETH, STORY]),
    ],
]
# For each child in order: how many days ago they missed a task.
MISSED_DAY_OFFSETS = [{7, 17, 18, 26}, {3, 8, 13, 20, 21, 27}, {13, 24}]
SICK_DAY_OFFSET = 11

# The first three are the children's goals, in order.
REWARDS: list[dict[str, Any]] = [
    {"title": "Movie night", "icon": "🎬", "cost": 90},
    {"title": "Pizza for dinner", "icon": "🍕", "cost": 80},
    {"title": "Trip to the zoo", "icon": "🦒", "cost": 150},
    {"title": "Ice cream", "icon": "🍦", "cost": 40},
    {"title": "Extra game time", "icon": "🎮", "cost": 30},
]


def seed_routines(household: Household, members: list[Member]) -> None:
    """Add routines, rewards and a month of history for the first three `members`."""
    children = members[: len(ROUTINES)]
    today = household.get_local_date(get_current_time())
    create_routines(household=household, routines=build_routines(children, today))
    rewards = [create_reward(household=household, **fields) for fields in REWARDS]
    for child, reward in zip(children, rewards, strict=False):
        set_goal(household=household, member_id=child.id, reward_id=reward.id)

    sick_date = today - timedelta(days=SICK_DAY_OFFSET)
    create_excused_period(
        household=household,
        member_ids=[children[1].id],
        first_date=sick_date,
        last_date=sick_date,
        note="Off with a cold",
    )
    seed_history(household, dict(zip(children, MISSED_DAY_OFFSETS, strict=True)))


def build_routines(children: list[Member], today: date) -> list[dict[str, Any]]:
    weekly_routines = [
        build_routine(child, *routine)
        for child, routines in zip(children, ROUTINES, strict=True)
        for routine in routines
    ]
    alternating_routines = [
        {
            **build_routine(child, "Recycling", SATURDAY, Block.AFTERNOON, [RECYCLING]),
            "recurrence": Recurrence.BIWEEKLY,
            "anchor_date": today - timedelta(weeks=6 + index),
        }
        for index, child in enumerate(children[:2])
    ]
    return weekly_routines + alternating_routines


def build_routine(
    member: Member, title: str, days: int, block: Block, tasks: list[tuple[str, str, int]]
) -> dict[str, Any]:
    task_fields = [dict(zip(["title", "icon", "stars"], task, strict=True)) for task in tasks]
    return {
        "member_id": member.id,
        "title": title,
        "days": days,
        "block": block,
        "tasks": task_fields,
    }
