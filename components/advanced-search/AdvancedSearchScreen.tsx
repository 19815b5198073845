/** Finds the moments at which a condition holds. The form gives way to the hits, and keeps what was typed. */
import { useLocalSearchParams, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useBrowserGuard } from '@/components/form/use-browser-guard';
import { Button, Column, Inline, Notice, ProgressBar, Screen } from '@/components/ui';
import { useToast } from '@/contexts/toast';
import { searchPasses, type Pass, type SearchEnd } from '@/hamburg/search';
import { useSlicedTask } from '@/hooks/use-sliced-task';
import { HitList } from './HitList';
import type { SearchQuery } from './search-query';
import { SearchForm } from './SearchForm';
import { useSearchForm } from './use-search-form';

const PROBLEM_KEYS = { 'no-orbit': 'common.orbitUnavailable', 'nothing-moves': 'advancedSearch.nothingMoves' } as const;

export function AdvancedSearchScreen(): ReactNode {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const toast = useToast();
    const form = useSearchForm(useLocalSearchParams<{ chart?: string }>().chart);
    const search = useSlicedTask<Pass, SearchEnd>();
    const [query, setQuery] = useState<SearchQuery>();
    const [firstShown, setFirstShown] = useState(0);
    const frame = { title: t('advancedSearch.title'), help: t('advancedSearch.help', { returnObjects: true }) };

    function run(asked: SearchQuery, fromJdUt: number, kept: readonly Pass[]): void {
        setQuery(asked);
        setFirstShown(kept.length);
        search.start(searchPasses(asked.condition, asked.sky, { ...asked.span, fromJdUt }), kept);
    }
    function submit(): void {
        const asked = form.check();
        if (asked) run(asked, asked.span.fromJdUt, []);
        else toast(t('advancedSearch.mend'), 'error');
    }

    function showForm(): void {
        search.cancel();
        setQuery(undefined);
    }
    // One step back from the hits is the form.
    usePreventRemove(!!query, ({ data: { action } }) =>
        navigation.isFocused() ? showForm() : navigation.dispatch(action),
    );
    useBrowserGuard(!!query, showForm);

    if (!query) {
        const footer = (
            <>
                {form.problem && <Notice kind="error" text={t(PROBLEM_KEYS[form.problem])} />}
                <Button
                    icon="search"
                    label={t(form.pending ? 'advancedSearch.preparing' : 'advancedSearch.start')}
                    disabled={form.pending || !!form.problem}
                    onPress={submit}
                />
            </>
        );
        return (
            <Screen {...frame} footer={footer}>
                <SearchForm form={form} />
            </Screen>
        );
    }

    const resumeJdUt = search.result?.resumeJdUt;
    const footer =
        search.status === 'running' ? (
            // Cancel stands aside, where a second tap on Search does not fall.
            <Inline gap="lg">
                <Column fill>
                    <ProgressBar label={t('advancedSearch.progress')} fraction={search.progress} />
                </Column>
                <Button kind="third" label={t('common.cancel')} onPress={search.cancel} />
            </Inline>
        ) : (
            resumeJdUt !== undefined && (
                <Button label={t('advancedSearch.goOn')} onPress={() => run(query, resumeJdUt, search.items)} />
            )
        );
    return (
        <Screen {...frame} footer={footer} scroll={false}>
            <HitList query={query} search={search} first={firstShown} onPage={setFirstShown} onChange={showForm} />
        </Screen>
    );
}
