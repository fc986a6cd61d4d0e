export { supportFeature } from './feature';
export type { FoundAccount, FoundPayment } from './find';
export { listOpenProblems, type OpenProblem } from './open-problems';
export { OperatorMistake, type OperatorLogLine } from './operator-log';
export { eraseProblemTexts } from './problems';
export type { Movement } from './statement';
export { supportBy, type Support } from './support';
