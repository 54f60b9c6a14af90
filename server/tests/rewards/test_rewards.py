from uuid import uuid4

import pytest

from starnest.rewards.models import MAX_REWARDS, Reward

MOVIE_NIGHT = {"title": "Movie night", "icon": "🎬", "cost": 30}


@pytest.fixture
def reward(owner_client):
    return owner_client.post("/rewards", MOVIE_NIGHT).json()


def get_rewards(client):
    return client.get("/sync").json()["rewards"]


def set_goal(client, member, reward_id):
    return client.put(f"/members/{member.id}/goal", {"reward_id": reward_id})


def test_tv_lists_rewards_by_cost(owner_client, tv_client, reward):
    cheaper_reward = owner_client.post("/rewards", {**MOVIE_NIGHT, "cost": 5}).json()

    assert get_rewards(tv_client) == [cheaper_reward, reward]


def test_retried_create_stores_one_reward(owner_client):
    body = {**MOVIE_NIGHT, "id": uuid4()}

    statuses = [owner_client.post("/rewards", body).status_code for _ in range(2)]

    assert (statuses, Reward.objects.count()) == ([201, 201], 1)


@pytest.mark.parametrize("fields", [{"cost": 0}, {"cost": 10_001}, {"title": ""}, {"icon": "film"}])
def test_invalid_reward_names_its_field(owner_client, fields):
    response = owner_client.post("/rewards", {**MOVIE_NIGHT, **fields})

    assert list(response.json()["fields"]) == list(fields)


def test_reward_beyond_the_limit_is_refused(owner_client, household):
    Reward.objects.bulk_create(
        Reward(household=household, **MOVIE_NIGHT) for _ in range(MAX_REWARDS)
    )

    assert owner_client.post("/rewards", MOVIE_NIGHT).json()["code"] == "limit_exceeded"


def test_update_changes_only_the_given_fields(owner_client, reward):
    owner_client.patch(f"/rewards/{reward['id']}", {"cost": 45})

    assert get_rewards(owner_client) == [{**reward, "cost": 45}]


def test_new_goal_replaces_the_previous_one(owner_client, member, reward):
    dearer_reward = owner_client.post("/rewards", {**MOVIE_NIGHT, "cost": 60}).json()
    set_goal(owner_client, member, reward["id"])

    set_goal(owner_client, member, dearer_reward["id"])

    assert [row["goal_member_ids"] for row in get_rewards(owner_client)] == [[], [str(member.id)]]


def test_goal_can_be_cleared(owner_client, member, reward):
    set_goal(owner_client, member, reward["id"])

    set_goal(owner_client, member, None)

    assert get_rewards(owner_client) == [reward]


def test_reward_that_is_a_goal_can_be_deleted(owner_client, member, reward):
    set_goal(owner_client, member, reward["id"])

    owner_client.delete(f"/rewards/{reward['id']}")

    assert get_rewards(owner_client) == []


def test_reward_of_another_household_cannot_be_a_goal(owner_client, outsider_client, member):
    foreign_reward = outsider_client.post("/rewards", MOVIE_NIGHT).json()

    assert set_goal(owner_client, member, foreign_reward["id"]).status_code == 404
