import { ACCOUNT_LEGS } from './accountLegs';
import { COMMUNITY_LEGS } from './communityLegs';
import { STUDY_LEGS } from './studyLegs';

export { colourFaults, faultsOn, layoutFaults } from './inspect';
export { fill, stillness, tap, walk } from './leg';

export const TOUR = [...ACCOUNT_LEGS, ...STUDY_LEGS, ...COMMUNITY_LEGS];
