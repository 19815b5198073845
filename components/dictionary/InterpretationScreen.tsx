/** Writes or edits one of the user's texts, with the built-in one at hand. */
import { useLocalSearchParams, useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDiscardGuard } from '@/components/form/use-discard-guard';
import { NotFoundScreen } from '@/components/shell/DeadEnd';
import { Button, Card, Field, Screen, Text } from '@/components/ui';
import { TARGET_TYPE_OF } from '@/content/headwords';
import { useStored, useStores } from '@/contexts/stores';
import { useDictionary } from '@/hooks/use-dictionary';
import { useLanguage } from '@/hooks/use-language';
import { useTapGuard } from '@/hooks/use-tap-guard';
import { useWrite } from '@/hooks/use-write';
import { countText } from '@/i18n/format';
import { INTERPRETATION_BODY_RULE } from '@/records/interpretation';
import { LIMITS } from '@/records/limits';
import { problemsOf } from '@/records/rules';
import type { Draft } from '@/services/storage/record-store';
import { targetOf } from './own-texts';

const FIELD_LINES = 8;

export function InterpretationScreen(): ReactNode {
    const { id, target } = useLocalSearchParams<{ id?: string; target?: string }>();
    const lang = useLanguage();
    const stored = useStored(({ interpretations }) => interpretations.all()).find((text) =>
        id ? text.id === id : text.targetKey === target && text.lang === lang,
    );
    const headword = targetOf(String(target));
    const targetType = headword && TARGET_TYPE_OF[headword.type];
    const draft = stored ?? (targetType && { targetType, targetKey: headword.key, lang, body: '' });
    return draft ? <InterpretationForm key={id ?? target} draft={draft} /> : <NotFoundScreen />;
}

function InterpretationForm({ draft }: { draft: Draft<'interpretations'> }): ReactNode {
    const { t } = useTranslation();
    const router = useRouter();
    const { interpretations } = useStores();
    const { dictionary } = useDictionary();
    const write = useWrite();
    const [typed, setTyped] = useState(draft.body);
    const [tried, setTried] = useState(false);
    const { once } = useTapGuard();
    const body = typed.replaceAll('\0', '').trim();
    const guard = useDiscardGuard(body !== draft.body.trim());
    const headword = targetOf(draft.targetKey);
    const entry = headword && dictionary?.entry(headword);
    const problem = problemsOf(INTERPRETATION_BODY_RULE, body)[0]?.code;
    const max = countText(t, LIMITS.interpretation.max);
    const tooLong =
        problem === 'tooLong'
            ? t('dictionary.own.tooLong', { number: countText(t, [...body].length), max })
            : undefined;

    const leave = (): void => {
        guard.release();
        router.back();
    };
    const save = async (): Promise<void> => {
        setTried(true);
        if (!problem) await once(() => write(interpretations.save({ ...draft, body }), leave));
    };
    return (
        <Screen
            title={t('dictionary.own.title')}
            subtitle={entry?.title}
            help={t('dictionary.own.help', { returnObjects: true })}
            footer={<Button label={t('common.save')} onPress={save} />}
        >
            <Field
                label={t('dictionary.own.yours')}
                hint={t('dictionary.own.hint')}
                error={tried && problem === 'missing' ? t('dictionary.own.missing') : tooLong}
                value={typed}
                onChangeText={setTyped}
                multiline
                numberOfLines={FIELD_LINES}
                autoFocus
            />
            {entry && (
                <Card label={t('dictionary.own.builtIn')}>
                    <Text tone="reading">{entry.body}</Text>
                    {entry.composed && (
                        <Text variant="caption" tone="quiet">
                            {t('dictionary.composed')}
                        </Text>
                    )}
                </Card>
            )}
            {guard.question}
        </Screen>
    );
}
