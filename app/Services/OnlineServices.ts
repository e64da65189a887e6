/** The services of the social and voice features. */
export type OnlineServices = Record<never, never>;
