import type { ReactNode } from 'react';
import type { Settings, Viewpoint } from '../../domain/model';
import { useSetting } from '../../hooks/useSetting';
import { SectionCard, SwitchRow, type ChoiceOption } from '../common';
import { ChoiceSetting } from './ChoiceSetting';

const THEME_OPTIONS: ChoiceOption<Settings['theme']>[] = [
    { value: 'light', label: 'Light', testID: 'theme-light' },
    { value: 'dark', label: 'Dark', testID: 'theme-dark' },
    { value: 'system', label: 'System', testID: 'theme-system' },
];

const VIEWPOINT_OPTIONS: ChoiceOption<Viewpoint>[] = [
    { value: 'pitcher', label: 'Pitcher', testID: 'viewpoint-pitcher' },
    { value: 'catcher', label: 'Catcher', testID: 'viewpoint-catcher' },
];

const VIEWPOINT_DESCRIPTIONS: Record<Viewpoint, string> = {
    pitcher: 'Every zone grid is drawn as seen from the mound.',
    catcher: 'Every zone grid is drawn as seen from the backstop.',
};

export function DisplayCard(): ReactNode {
    const theme = useSetting('theme');
    const viewpoint = useSetting('viewpoint');
    const flickEntry = useSetting('isFlickEntryEnabled');
    return (
        <SectionCard title="Display and entry">
            <ChoiceSetting label="Theme" description="Light is easiest to read in the sun." options={THEME_OPTIONS} {...theme} />
            <ChoiceSetting
                label="Viewpoint"
                description={VIEWPOINT_DESCRIPTIONS[viewpoint.value]}
                options={VIEWPOINT_OPTIONS}
                {...viewpoint}
            />
            <SwitchRow
                title="Flick entry"
                description="Press a zone, slide to the result and let go. Tapping always works too."
                testID="flick-entry-switch"
                {...flickEntry}
            />
        </SectionCard>
    );
}
