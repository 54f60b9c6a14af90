/** Returns the first of `candidates` that is not in `usedValues`. Once all are used, it cycles through them. */
export function findUnusedValue(candidates, usedValues) {
    const unusedValue = candidates.find((candidate) => !usedValues.includes(candidate));
    return unusedValue ?? candidates[usedValues.length % candidates.length];
}
