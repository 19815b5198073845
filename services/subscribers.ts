/** A list of listeners, whose `subscribe` fits React's `useSyncExternalStore`. */

export type Subscribe<News> = (listener: (news: News) => void) => () => void;

export function createSubscribers<News>(): { subscribe: Subscribe<News>; notify: (news: News) => void } {
    const listeners = new Set<(news: News) => void>();
    return {
        subscribe(listener) {
            listeners.add(listener);
            return () => void listeners.delete(listener);
        },
        notify: (news) => [...listeners].forEach((listener) => listener(news)),
    };
}
