export { buildWristbandPdf } from './wristbandPdf';
