import { createAction } from '@reduxjs/toolkit';

// The phone's date as the screens know it. It is the only slice that is not stored.

export const dayChanged = createAction('dayChanged');

export const todayReducer = (today = null, action) =>
  dayChanged.match(action) ? action.payload : today;

export const selectToday = (state) => state.today;
