/** The real zustand, with a record of its stores so that each test starts from initial state. */
const zustand = jest.requireActual('zustand');
const stores = [];

function createRecordedStore(initializer) {
  const store = zustand.create(initializer);
  stores.push(store);
  return store;
}

module.exports = {
  ...zustand,
  create: (initializer) => (initializer ? createRecordedStore(initializer) : createRecordedStore),
  resetStores: () => stores.forEach((store) => store.setState(store.getInitialState(), true)),
};
