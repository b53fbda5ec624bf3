export * from './DateField';
export * from './FieldFrame';
export * from './FormSheet';
export * from './NotesCard';
export * from './numberText';
export * from './SegmentedField';
export * from './SelectField';
export * from './TextField';
