import { createSlice } from '@reduxjs/toolkit';

// The phone's date as the screens know it. It is the only slice that is not stored.

const today = createSlice({
  name: 'today',
  initialState: null,
  reducers: { dayChanged: (_, action) => action.payload },
});

export const todayReducer = today.reducer;
export const { dayChanged } = today.actions;
export const selectToday = (state) => state.today;
