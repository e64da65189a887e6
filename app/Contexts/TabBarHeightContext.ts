import { createContext } from 'react';

/** The height that the tab bar and its add button cover; null outside the tabs. */
export const TabBarHeightContext = createContext<number | null>(null);
