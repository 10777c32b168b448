export { Api, type Credentials } from './api';
export { Http } from './http';
export { explain, isPassing, Trouble } from './trouble';
