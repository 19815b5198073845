import path from 'node:path';
import { checkedTopics, checkTopic, topicsIn } from '@/scripts/accuracy/support/topics';

const FOLDER = path.join(__dirname, '../reference');

for (const topic of checkedTopics()) {
    test(`${topic} agrees with its reference file`, async () => {
        expect((await checkTopic(FOLDER, topic)).failures()).toEqual([]);
    });
}

test('a topic without a check is refused', async () => {
    await expect(checkTopic(FOLDER, 'comets')).rejects.toThrow('No check for the topic "comets"');
});

test('a file of input is no topic', () => {
    expect(topicsIn(FOLDER)).toContain('small-bodies');
    expect(topicsIn(FOLDER)).not.toContain('small-body-elements');
});
