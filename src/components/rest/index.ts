export * from './OfficialCountSheet';
export * from './PitcherPickerSheet';
export * from './PitcherSelectField';
export * from './RestStatusChip';
export * from './RuleSetSelectField';
