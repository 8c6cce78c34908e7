import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

export interface SessionState {
  isRestored: boolean;
  token: string | null;
}

const initialState: SessionState = {isRestored: false, token: null};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted: (_state, action: PayloadAction<string>) => ({
      isRestored: true,
      token: action.payload,
    }),
    sessionEnded: () => ({isRestored: true, token: null}),
  },
});

export const {sessionStarted, sessionEnded} = sessionSlice.actions;
