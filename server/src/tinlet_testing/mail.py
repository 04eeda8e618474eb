class ConsoleMailer:
    """Prints each mail instead of sending it."""

    def send_mail(self, *, recipient: str, subject: str, body: str) -> None:
        print(f"To: {recipient}\nSubject: {subject}\n\n{body}", flush=True)
