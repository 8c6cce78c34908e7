import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

interface PushState {
  /** Undefined until the system has answered, and null if the permission is denied. */
  token?: string | null;
}

const initialState: PushState = {};

export const pushSlice = createSlice({
  name: 'push',
  initialState,
  reducers: {
    pushTokenReceived: (_state, {payload}: PayloadAction<string | null>) => ({token: payload}),
  },
  selectors: {selectPushToken: state => state.token},
});

export const {pushTokenReceived} = pushSlice.actions;
export const {selectPushToken} = pushSlice.selectors;
