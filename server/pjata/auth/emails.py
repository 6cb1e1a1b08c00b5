"""The email that carries a one-time code."""

from jinja2 import Environment, PackageLoader

from pjata.auth.models import CodePurpose
from pjata.core.text import Language, LocalizedText
from pjata.integrations.mailer import OutgoingEmail

HTML_TEMPLATE = Environment(loader=PackageLoader("pjata.auth"), autoescape=True).get_template("code_email.html")

HEADINGS: dict[CodePurpose, LocalizedText] = {
    CodePurpose.SIGN_IN: {"sq": "Kodi yt për të hyrë në Pjata", "en": "Your Pjata sign-in code"},
    CodePurpose.ADMIN_SIGN_IN: {"sq": "Kodi yt për panelin e administrimit", "en": "Your Pjata back office code"},
    CodePurpose.ACCOUNT_DELETION: {
        "sq": "Kodi për të fshirë llogarinë në Pjata",
        "en": "Your code to delete your Pjata account",
    },
}
INSTRUCTIONS: dict[CodePurpose, LocalizedText] = {
    CodePurpose.SIGN_IN: {
        "sq": "Shkruaje këtë kod në aplikacion për të hyrë.",
        "en": "Enter this code in the app to sign in.",
    },
    CodePurpose.ADMIN_SIGN_IN: {
        "sq": "Shkruaje këtë kod në faqen e hyrjes së panelit.",
        "en": "Enter this code on the back office sign-in page.",
    },
    CodePurpose.ACCOUNT_DELETION: {
        "sq": "Shkruaje këtë kod në faqen e fshirjes. Llogaria dhe të dhënat e tua do të fshihen përgjithmonë.",
        "en": "Enter this code on the deletion page. Your account and your data will be deleted for good.",
    },
}
FOOTER: LocalizedText = {
    "sq": "Kodi vlen {minutes} minuta. Mos ia trego askujt. Nëse nuk e ke kërkuar ti, shpërfille këtë email.",
    "en": "The code works for {minutes} minutes. Don’t share it. If you didn’t ask for it, you can ignore this email.",
}


def build_code_email(
    recipient: str, code: str, language: Language, purpose: CodePurpose, lifetime_minutes: int
) -> OutgoingEmail:
    heading = HEADINGS[purpose][language]
    instruction = INSTRUCTIONS[purpose][language]
    footer = FOOTER[language].format(minutes=lifetime_minutes)
    return OutgoingEmail(
        to=recipient,
        subject=f"{heading}: {code}",
        text=f"{heading}: {code}\n\n{instruction}\n\n{footer}\n",
        html=HTML_TEMPLATE.render(
            language=language, heading=heading, instruction=instruction, code=code, footer=footer
        ),
    )
