import { createContext, useContext } from 'react';

export const ScreenScrollRefContext = createContext(undefined);

/** Returns the animated ref of the enclosing screen's scroll view. */
export function useScreenScrollRef() {
    return useContext(ScreenScrollRefContext);
}
