import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  combineSlices,
  configureStore,
  createSlice,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { pick } from 'es-toolkit';
import {
  REMEMBER_REHYDRATED,
  rememberEnhancer,
  rememberReducer,
} from 'redux-remember';
import { api } from './api';
import { drafts } from './drafts';
import { kept } from './kept';
import type { Outside } from './outside';
import { preferences } from './preferences';
import { session } from './session';
import { uploads } from './uploads';

/** Whose drafts, kept reads and uploads are on this phone. */
const ownerId = createSlice({
  name: 'ownerId',
  initialState: null as string | null,
  reducers: {},
  extraReducers: on =>
    on.addCase(session.actions.userChanged, (_, { payload }) => payload),
});

const restored = createSlice({
  name: 'restored',
  initialState: false,
  reducers: {},
  extraReducers: on => on.addCase(REMEMBER_REHYDRATED, () => true),
});

const combined = combineSlices(
  api,
  drafts,
  kept,
  ownerId,
  preferences,
  restored,
  session,
  uploads,
);

export type State = ReturnType<typeof combined>;

function reducer(state: State | undefined, action: UnknownAction) {
  // What was kept for one user goes when they sign out or another signs in.
  const isOtherUser =
    state &&
    session.actions.userChanged.match(action) &&
    action.payload !== state.ownerId;
  return combined(
    isOtherUser
      ? pick(state, ['api', 'preferences', 'restored', 'session'])
      : state,
    action,
  );
}

const remembered: (keyof State)[] = [
  'drafts',
  'kept',
  'ownerId',
  'preferences',
  'uploads',
];

export const createStore = (outside: Outside) =>
  configureStore({
    reducer: rememberReducer(reducer),
    middleware: defaults =>
      defaults({
        thunk: { extraArgument: outside },
        // These walk every search result on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(api.middleware),
    enhancers: defaults =>
      defaults().concat(
        rememberEnhancer(AsyncStorage, remembered, {
          prefix: 'kerbkey.',
          errorHandler: outside.device.reportCrash,
        }),
      ),
  });

export type Store = ReturnType<typeof createStore>;
