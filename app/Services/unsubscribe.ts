/** Removes a listener. */
export type Unsubscribe = () => void;
