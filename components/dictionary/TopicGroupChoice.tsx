import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Choice } from '@/components/ui';
import { TOPIC_GROUPS, type TopicGroup } from '@/content/texts';

export function TopicGroupChoice(choice: { value: TopicGroup; onChange: (group: TopicGroup) => void }): ReactNode {
    const { t } = useTranslation();
    const options = TOPIC_GROUPS.map((value) => ({ value, label: t(`dictionary.topics.group.${value}`) }));
    return <Choice {...choice} label={t('dictionary.topics.area')} options={options} bare scroll />;
}
