import { afterAnswer, dueItems, masteryByPoint, masteryShare, revisionsOf } from '@/components/learn/review';

const itemKey = 'midpoint|beginner|sun/moon';
const dueOn = (card, day) => dueItems(revisionsOf([{ ...card, itemKey }]), day).length;

test('a missed item comes back at growing intervals, then leaves', () => {
    let card = afterAnswer(undefined, false, '2024-02-27');
    const days = [];
    while (dueOn(card, '2200-01-01')) {
        days.push(card.dueDate);
        card = afterAnswer(card, true, card.dueDate);
    }
    expect(days).toEqual(['2024-02-27', '2024-02-28', '2024-03-02', '2024-03-09', '2024-03-25', '2024-04-29']);
});

test('an early right answer does not move an item on, and a miss starts it over', () => {
    const card = { box: 3, dueDate: '2025-07-08', rightCount: 3, wrongCount: 1 };
    expect([dueOn(card, '2025-07-07'), dueOn(card, '2025-07-08')]).toEqual([0, 1]);
    expect(afterAnswer(card, true, '2025-07-02')).toEqual({ ...card, rightCount: 4 });
    expect(afterAnswer(card, false, '2025-07-02')).toEqual({
        box: 0,
        dueDate: '2025-07-02',
        rightCount: 3,
        wrongCount: 2,
    });
});

test('an item that was never missed is never due', () => {
    expect(dueOn(afterAnswer(undefined, true, '2025-07-01'), '2200-01-01')).toBe(0);
});

test('mastery counts every point of a subject, and needs five right answers', () => {
    const { sun, moon, mars } = masteryByPoint([
        { itemKey, rightCount: 1, wrongCount: 0 },
        { itemKey: 'placement|advanced|sun:leo', rightCount: 5, wrongCount: 2 },
        { itemKey: 'unknown|beginner|mars', rightCount: 9, wrongCount: 0 },
    ]);
    expect([sun, moon, mars].map(masteryShare)).toEqual([0.75, 0.2, 0]);
});
