import smtplib
from email.message import EmailMessage

from dev.mail_catcher import Mail, run_mail_catcher


def test_catcher_decodes_subject_and_text():
    message = EmailMessage()
    message["From"], message["To"] = "app@example.com", "driver@example.com"
    message["Subject"] = "Dein Code für Wayfill"
    message.set_content("Gültig: 123456", cte="base64")
    received = []

    with run_mail_catcher(received.append) as port, smtplib.SMTP("127.0.0.1", port) as client:
        client.send_message(message)

    assert received == [Mail(["driver@example.com"], "Dein Code für Wayfill", "Gültig: 123456\n")]
