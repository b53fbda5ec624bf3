import type { ReactNode } from 'react';
import { getStepPosition } from '../../../domain/gameEditing';
import { HitterPickerSheet } from '../../roster/HitterPickerSheet';
import { GameDaySheet } from '../GameDaySheet';
import type { GameEditor } from '../useGameEditor';
import { AppearanceSheet } from './AppearanceSheet';
import { ContactSheet } from './ContactSheet';
import { EditPitchSheet } from './EditPitchSheet';
import { EventSheet } from './EventSheet';
import { InsertAppearanceSheet } from './InsertAppearanceSheet';
import { InsertPitchSheet } from './InsertPitchSheet';
import type { LogSheet, LogSheetProps } from './logSheet';
import { MovePitchesSheet } from './MovePitchesSheet';
import { PitchActionsSheet } from './PitchActionsSheet';
import { PlayEffectSheet } from './PlayEffectSheet';

interface LogSheetHostProps extends Omit<LogSheetProps, 'onSave'> {
    editor: GameEditor;
    sheet: LogSheet;
}

export function LogSheetHost({ sheet, ...hostProps }: LogSheetHostProps): ReactNode {
    const { editor, onOpenSheet, onClose } = hostProps;
    const onSave: LogSheetProps['onSave'] = (label, edits) => {
        onClose();
        editor.applyEdits(label, edits);
    };
    const props = { ...hostProps, onSave };

    switch (sheet.kind) {
        case 'pitch':
            return <EditPitchSheet {...props} pitch={sheet.pitch} />;
        case 'pitchActions':
            return <PitchActionsSheet {...props} pitch={sheet.pitch} />;
        case 'movePitches':
            return <MovePitchesSheet {...props} pitch={sheet.pitch} />;
        case 'insertPitch':
            return <InsertPitchSheet {...props} span={sheet.span} pitchIndex={sheet.pitchIndex} />;
        case 'insertAppearance':
            return <InsertAppearanceSheet {...props} span={sheet.span} hitterId={sheet.hitterId} />;
        case 'appearance':
            return <AppearanceSheet {...props} span={sheet.span} />;
        case 'contact':
            return <ContactSheet {...props} span={sheet.span} />;
        case 'playEffect':
            return <PlayEffectSheet {...props} span={sheet.span} />;
        case 'event':
            return <EventSheet {...props} step={sheet.step} />;
        case 'hitter':
            return (
                <HitterPickerSheet
                    title="Who was batting?"
                    teamName={editor.game.opponent}
                    excludedIds={[sheet.span.appearance.hitterId]}
                    onSelect={(hitterId) =>
                        onSave('Hitter changed', [{ kind: 'changeBatter', paId: sheet.span.appearance.id, hitterId }])
                    }
                    onClose={onClose}
                />
            );
        case 'missedHitter':
            return (
                <HitterPickerSheet
                    title="Whose at-bat was missed?"
                    teamName={editor.game.opponent}
                    onSelect={(hitterId) => onOpenSheet({ kind: 'insertAppearance', span: sheet.span, hitterId })}
                    onClose={onClose}
                />
            );
        case 'resumeDay':
            return <GameDaySheet editor={editor} entryIndex={getStepPosition(editor, sheet.pitch.id).index} onClose={onClose} />;
    }
}
