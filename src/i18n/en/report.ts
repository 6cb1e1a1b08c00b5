export const report = {
  titles: { restaurant: "Report this restaurant", offer: "Report this offer", chat_message: "Report this reply" },
  notice: "Our moderators will take a look. The restaurant won’t see who sent the report.",
  replyNotice: "Our moderators will see this reply and the question before it, but nothing else from your chat.",
  reason: "What’s wrong?",
  reasonRequired: "Choose a reason.",
  reasons: {
    inaccurate: "Wrong information",
    unavailable: "Closed or not available",
    offensive: "Offensive",
    spam: "Spam or scam",
    other: "Something else",
  },
  note: "Note (optional)",
  notePlaceholder: "Tell us what happened",
  send: "Send report",
  sent: "Thank you. We’ll look into it.",
};
