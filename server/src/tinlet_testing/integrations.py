from tinlet.context import Integrations
from tinlet.models.subscription import Store
from tinlet_testing.identity import LocalIssuer
from tinlet_testing.mail import ConsoleMailer
from tinlet_testing.stores import FakeReceiptVerifier, LoggingRevoker


def create_fake_integrations(issuer: LocalIssuer) -> Integrations:
    return Integrations(
        identity_issuers=[issuer.build_trusted_issuer()],
        receipt_verifiers={store: FakeReceiptVerifier() for store in Store},
        apple_revoker=LoggingRevoker(),
        mailer=ConsoleMailer(),
    )
