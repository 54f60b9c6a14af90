import pytest

# The App Store library passes keys to PyJWT in a form that PyJWT 3 will drop.
IGNORE_PYJWT_DEPRECATION = pytest.mark.filterwarnings("ignore::jwt.warnings.RemovedInPyjwt3Warning")


def submit_purchase(client, purchase_token, store="apple"):
    return client.post(
        "/subscription/purchases", {"store": store, "purchase_token": purchase_token}
    )


def get_state(client):
    return client.get("/subscription").json()["state"]
