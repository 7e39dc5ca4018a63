export {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
export {openPath, openSection, press, typeInto, waitForServer} from './actions';
export {addCleanup} from './cleanups';
export {createWorkspace, generateEmail, PASSWORD, TestMember} from './members';
export {launchApp, Phone} from './Phone';
export {checkOutByScanning} from './flows';
