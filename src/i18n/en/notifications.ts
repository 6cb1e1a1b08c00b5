export const notifications = {
  title: "Notifications",
  channelName: "New offers near you",
  markAllRead: "Mark all as read",
  unread: "Unread",
  discount: "{{percent}}%\u00A0off",
  chooseFollows: "Choose what to follow",
  explanation: {
    title: "Be the first to know",
    message: "Pjata can alert you to new offers from what you follow, within {{radius}} km. Never more than 5 a day.",
  },
  disabled: {
    title: "Notifications are off",
    undetermined: "Turn them on so you don’t miss an offer.",
    denied: "Allow them in your phone’s settings.",
  },
  empty: {
    title: "No notifications yet",
    message: "New offers from the restaurants and categories you follow will appear here.",
  },
  guest: {
    title: "Never miss an offer",
    message: "Sign in to get an alert when a place you follow posts an offer near you.",
  },
};
