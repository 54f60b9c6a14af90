import { replaceEqualDeep } from '@tanstack/react-query';
import { memo } from 'react';

/** Like `memo`, but compares plain objects and arrays by value, because each completion rebuilds every MemberDay. */
export function memoByValue(Component) {
    return memo(Component, (previousProps, nextProps) => replaceEqualDeep(previousProps, nextProps) === previousProps);
}
