import type { ReactNode } from 'react';
import { Card, Inline, Text, Tile, type IconName } from '@/components/ui';

interface OfferProps {
    icon: IconName;
    title: string;
    text: string;
    children: ReactNode;
}

/** A card for one thing that can be done with a file: what it is, then its controls. */
export function Offer({ icon, title, text, children }: OfferProps): ReactNode {
    return (
        <Card>
            <Inline gap="md">
                <Tile icon={icon} />
                <Text role="heading" aria-level={2} variant="name" fill>
                    {title}
                </Text>
            </Inline>
            <Text variant="small" tone="reading">
                {text}
            </Text>
            {children}
        </Card>
    );
}
