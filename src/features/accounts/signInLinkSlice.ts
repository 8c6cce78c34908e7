import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import {sessionStarted} from '../session/sessionSlice';

interface SignInLinkState {
  /** The token of the link that is being opened. */
  pendingToken: string | null;
  /** The system reports the link that launched the app again whenever it is asked. */
  handledLaunchUrl: string | null;
}

const initialState: SignInLinkState = {pendingToken: null, handledLaunchUrl: null};

export const signInLinkSlice = createSlice({
  name: 'signInLink',
  initialState,
  reducers: {
    linkOpened(state, {payload}: PayloadAction<string>) {
      state.pendingToken = payload;
    },
    linkDismissed(state) {
      state.pendingToken = null;
    },
    launchUrlHandled(state, {payload}: PayloadAction<string>) {
      state.handledLaunchUrl = payload;
    },
  },
  extraReducers: builder =>
    builder.addCase(sessionStarted, state => ({...state, pendingToken: null})),
});

export const {linkOpened, linkDismissed, launchUrlHandled} = signInLinkSlice.actions;
