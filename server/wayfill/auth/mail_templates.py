"""The sign-in mail in each language."""

from typing import NamedTuple

from wayfill.schemas import Language


class MailTemplate(NamedTuple):
    subject: str
    body: str


SIGN_IN_TEMPLATES: dict[Language, MailTemplate] = {
    "en": MailTemplate(
        "Your Wayfill sign-in code",
        "Your sign-in code is:\n\n{code}\n\n"
        "It works once and expires in {minutes} minutes.\n"
        "If you did not ask for it, you can ignore this e-mail.\n",
    ),
    "de": MailTemplate(
        "Dein Anmeldecode für Wayfill",
        "Dein Anmeldecode lautet:\n\n{code}\n\n"
        "Er gilt einmal und läuft in {minutes} Minuten ab.\n"
        "Falls du ihn nicht angefordert hast, kannst du diese E-Mail ignorieren.\n",
    ),
    "fr": MailTemplate(
        "Votre code de connexion Wayfill",
        "Votre code de connexion est :\n\n{code}\n\n"
        "Il est à usage unique et expire dans {minutes} minutes.\n"
        "Si vous ne l'avez pas demandé, vous pouvez ignorer cet e-mail.\n",
    ),
    "es": MailTemplate(
        "Tu código de acceso a Wayfill",
        "Tu código de acceso es:\n\n{code}\n\n"
        "Es de un solo uso y caduca en {minutes} minutos.\n"
        "Si no lo has solicitado, puedes ignorar este correo.\n",
    ),
    "pt": MailTemplate(
        "O seu código de acesso ao Wayfill",
        "O seu código de acesso é:\n\n{code}\n\n"
        "Só pode ser usado uma vez e expira em {minutes} minutos.\n"
        "Se não o pediu, pode ignorar este e-mail.\n",
    ),
    "it": MailTemplate(
        "Il tuo codice di accesso a Wayfill",
        "Il tuo codice di accesso è:\n\n{code}\n\n"
        "È valido una sola volta e scade tra {minutes} minuti.\n"
        "Se non l'hai richiesto, puoi ignorare questa e-mail.\n",
    ),
}
