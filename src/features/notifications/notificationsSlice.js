import { createSlice } from '@reduxjs/toolkit';

const notificationsSlice = createSlice({
  name: 'notifications',
  initialState: {
    /** `granted`, `requestable` or `blocked`; null until the system has answered. */
    permission: null,
  },
  reducers: {
    permissionChanged(state, { payload: permission }) {
      state.permission = permission;
    },
  },
  selectors: {
    selectPermission: (state) => state.permission,
  },
});

export const notificationsReducer = notificationsSlice.reducer;
export const { permissionChanged } = notificationsSlice.actions;
export const { selectPermission } = notificationsSlice.selectors;
