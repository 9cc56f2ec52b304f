/** Stops a listener or a timer. */
export type Unsubscribe = () => void;
