import { EVERY_DAY_MASK, WEEKDAY_MASK, WEEKEND_MASK } from '../weekdays';

const SATURDAY_MASK = 0b0100000;
const SUNDAY_TO_THURSDAY_MASK = 0b1001111;

/** Each of `taskRows` is `[icon, title, stars]`. */
function createTemplate({ taskRows, ...template }) {
    return { ...template, tasks: taskRows.map(([icon, title, stars]) => ({ icon, title, stars })) };
}

export const ROUTINE_TEMPLATES = [
    {
        key: 'school-morning',
        title: 'School morning',
        ages: 'Ages 5–11',
        block: 'morning',
        days: WEEKDAY_MASK,
        taskRows: [
            ['🛏️', 'Make bed', 1],
            ['👕', 'Get dressed', 1],
            ['🥣', 'Eat breakfast', 1],
            ['🪥', 'Brush teeth', 2],
            ['🎒', 'Pack school bag', 2],
        ],
    },
    {
        key: 'after-school',
        title: 'After school',
        ages: 'Ages 5–11',
        block: 'afternoon',
        days: WEEKDAY_MASK,
        taskRows: [
            ['🧥', 'Hang up coat', 1],
            ['🧼', 'Wash hands', 1],
            ['🥪', 'Empty lunchbox', 1],
            ['✏️', 'Do homework', 3],
        ],
    },
    {
        key: 'bedtime',
        title: 'Bedtime',
        ages: 'Ages 5–11',
        block: 'evening',
        days: EVERY_DAY_MASK,
        taskRows: [
            ['🧸', 'Tidy toys', 2],
            ['🚿', 'Bath or shower', 1],
            ['🩳', 'Pyjamas on', 1],
            ['🪥', 'Brush teeth', 2],
            ['📖', 'Read a story', 1],
        ],
    },
    {
        key: 'weekend-jobs',
        title: 'Weekend jobs',
        ages: 'Ages 6 and up',
        block: 'morning',
        days: SATURDAY_MASK,
        taskRows: [
            ['🧹', 'Tidy bedroom', 4],
            ['🧺', 'Put laundry away', 3],
            ['🪴', 'Water the plants', 2],
            ['♻️', 'Sort the recycling', 2],
        ],
    },
    {
        key: 'toddler-morning',
        title: 'Toddler morning',
        ages: 'Ages 2–4',
        block: 'morning',
        days: EVERY_DAY_MASK,
        taskRows: [
            ['🚽', 'Try the potty', 2],
            ['👕', 'Get dressed', 1],
            ['🥣', 'Eat breakfast', 1],
            ['🪥', 'Brush teeth', 2],
        ],
    },
    {
        key: 'toddler-bedtime',
        title: 'Toddler bedtime',
        ages: 'Ages 2–4',
        block: 'evening',
        days: EVERY_DAY_MASK,
        taskRows: [
            ['🛁', 'Bath time', 1],
            ['🪥', 'Brush teeth', 2],
            ['📖', 'Choose a story', 1],
            ['🤗', 'Goodnight hug', 1],
        ],
    },
    {
        key: 'dinner-helper',
        title: 'Dinner helper',
        ages: 'Ages 4 and up',
        block: 'evening',
        days: EVERY_DAY_MASK,
        taskRows: [
            ['🍽️', 'Lay the table', 2],
            ['🥦', 'Try everything', 1],
            ['🧽', 'Clear and wipe', 2],
        ],
    },
    {
        key: 'pet-care',
        title: 'Pet care',
        ages: 'Ages 6 and up',
        block: 'afternoon',
        days: EVERY_DAY_MASK,
        taskRows: [
            ['🐾', 'Fill the food bowl', 2],
            ['💧', 'Fresh water', 1],
            ['🐶', 'Walk or play together', 3],
        ],
    },
    {
        key: 'slow-morning',
        title: 'Slow morning',
        ages: 'Ages 4–11',
        block: 'morning',
        days: WEEKEND_MASK,
        taskRows: [
            ['🥞', 'Help with breakfast', 2],
            ['🪥', 'Brush teeth', 2],
            ['👕', 'Get dressed', 1],
            ['🌳', 'Play outside', 2],
        ],
    },
    {
        key: 'teen-evening',
        title: 'Ready for tomorrow',
        ages: 'Ages 12 and up',
        block: 'evening',
        days: SUNDAY_TO_THURSDAY_MASK,
        taskRows: [
            ['📚', 'Finish homework', 3],
            ['🎒', 'Pack bag and kit', 2],
            ['⏰', 'Set an alarm', 1],
            ['🔌', 'Phone on charge, out of the bedroom', 3],
        ],
    },
].map(createTemplate);
