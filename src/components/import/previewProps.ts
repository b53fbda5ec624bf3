import type { ImportChoices, ImportPreview } from '../../importers/ImportSession';

/** The props that every card of the preview takes. */
export interface PreviewProps {
    preview: ImportPreview;
    /** Can be ahead of `preview`, which is computed from them. */
    choices: ImportChoices;
    onChange: (changes: Partial<ImportChoices>) => void;
}
