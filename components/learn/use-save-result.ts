import { jdFromUnixMs } from '@/astronomy/calendar';
import { useServices } from '@/contexts/services';
import { useStores } from '@/contexts/stores';
import { useDefaultPlace } from '@/hooks/use-default-place';
import { useWrite } from '@/hooks/use-write';
import type { ReviewCard } from '@/records/learning';
import { clockAt } from '@/records/zones';
import { isRight, itemKeyOf, mistakesOf, type Quiz, type Reply } from './quiz';
import { afterAnswer } from './review';

/** Stores a finished quiz's score and its review cards, all or none. Resolves to whether it did. */
export function useSaveResult(): (quiz: Quiz, replies: readonly Reply[]) => Promise<boolean> {
    const { newId, now } = useServices();
    const stores = useStores();
    const place = useDefaultPlace();
    const write = useWrite();
    return ({ items, presetId }, replies) => {
        const [date, today] = [new Date(now()).toISOString(), clockAt(place, jdFromUnixMs(now())).slice(0, 10)];
        const result = {
            id: newId(),
            presetId,
            mode: items.every(({ mode }) => mode === items[0].mode) ? items[0].mode : undefined,
            date,
            score: replies.filter(isRight).length,
            total: replies.length,
            missedKeys: mistakesOf(replies).map(({ question }) => itemKeyOf(question.item)),
        };
        return write(
            stores.write(() => {
                const cards = new Map<string, ReviewCard>();
                for (const reply of replies) {
                    const itemKey = itemKeyOf(reply.question.item);
                    const card = cards.get(itemKey) ?? stores.reviewCards.get(itemKey);
                    cards.set(itemKey, { ...afterAnswer(card, isRight(reply), today), itemKey, updatedAt: date });
                }
                return { put: { quizResults: [result], reviewCards: [...cards.values()] } };
            }),
        );
    };
}
