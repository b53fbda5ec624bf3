import type { ComponentType } from 'react';
import { FinalScoreSheet } from '../../games/FinalScoreSheet';
import { ResumeGameSheet } from '../../pitchLog/ResumeGameSheet';
import { RelieverPicker } from '../RelieverPicker';
import { BattingOrderSheet } from './BattingOrderSheet';
import { CatchUpSheet } from './CatchUpSheet';
import { HitterSheet } from './HitterSheet';
import type { LiveSheetName, LiveSheetProps } from './liveSheet';
import { LiveVelocitySheet } from './LiveVelocitySheet';
import { MenuSheet } from './MenuSheet';
import { NextHitterSheet } from './NextHitterSheet';
import { NoPitchSheet } from './NoPitchSheet';
import { PinchHitterSheet } from './PinchHitterSheet';
import { PitcherSheet } from './PitcherSheet';
import { RunnersSheet } from './RunnersSheet';
import { ScoreboardSheet } from './ScoreboardSheet';

export const LIVE_SHEETS: Record<LiveSheetName, ComponentType<LiveSheetProps>> = {
    menu: MenuSheet,
    pitcher: PitcherSheet,
    changePitcher: ({ live, onSubmit, onClose }) => (
        <RelieverPicker
            state={live.state}
            onSelect={(pitcherId) => onSubmit({ kind: 'changePitcher', pitcherId })}
            onClose={onClose}
        />
    ),
    hitter: HitterSheet,
    pinchHitter: PinchHitterSheet,
    nextHitter: NextHitterSheet,
    battingOrder: BattingOrderSheet,
    runners: RunnersSheet,
    scoreboard: ScoreboardSheet,
    noPitch: NoPitchSheet,
    catchUp: CatchUpSheet,
    velocity: LiveVelocitySheet,
    resume: ({ live, onClose }) => <ResumeGameSheet game={live.game} onClose={onClose} />,
    endGame: ({ live, onClose }) => <FinalScoreSheet game={live.game} onClose={onClose} />,
};
