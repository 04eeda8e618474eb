from uuid import UUID


def build_bearer_header(token):
    return {"Authorization": f"Bearer {token}"}


def post_session(client, identity_token, **body):
    return client.post("/sessions", json=body, headers=build_bearer_header(identity_token))


def sign_in(client, identity_token):
    """Authenticate all later requests of client, and set its token and account_id."""
    session = post_session(client, identity_token).raise_for_status().json()
    client.headers.update(build_bearer_header(session["token"]))
    client.token = session["token"]
    client.account_id = UUID(session["account"]["id"])
    return client
