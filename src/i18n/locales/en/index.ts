export { default as common } from './common.json';
export { default as countries } from './countries.json';
export { default as fuel } from './fuel.json';
export { default as map } from './map.json';
export { default as routing } from './routing.json';
export { default as search } from './search.json';
export { default as vehicles } from './vehicles.json';
