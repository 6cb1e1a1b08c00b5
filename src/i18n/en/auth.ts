export const auth = {
  email: {
    title: "Sign in to Pjata",
    message: "Enter your email and we’ll send you a code. New here? The same code creates your account.",
    label: "Email",
    placeholder: "name@example.com",
    submit: "Send code",
    enterExistingCode: "I already have a code",
    privacy: "How we use your data",
  },
  code: {
    title: "Check your email",
    sentTo: "We sent a 6-digit code to",
    validity: "It works for 10 minutes.",
    label: "6-digit code",
    verifying: "Checking your code…",
    resendIn: "Send again in {{time}}",
    resend: "Send a new code",
    resent: "We sent you a new code",
    changeEmail: "Use another email",
  },
  offline: "You need a connection to sign in.",
  signedIn: "You’re signed in",
};
