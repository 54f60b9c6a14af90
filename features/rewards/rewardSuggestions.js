// Costs assume that a child earns about ten stars a day.
export const REWARD_SUGGESTIONS = [
    { icon: '📖', title: 'An extra bedtime story', cost: 10 },
    { icon: '🎮', title: '30 minutes of screen time', cost: 15 },
    { icon: '🍦', title: 'Ice cream', cost: 20 },
    { icon: '🌙', title: 'Stay up 30 minutes later', cost: 25 },
    { icon: '🍕', title: 'Choose dinner', cost: 30 },
    { icon: '🎬', title: 'Movie night', cost: 40 },
    { icon: '🧁', title: 'Bake together', cost: 50 },
    { icon: '⛺', title: 'A sleepover', cost: 100 },
    { icon: '🧸', title: 'A new toy', cost: 150 },
    { icon: '🦒', title: 'A day at the zoo', cost: 250 },
];
