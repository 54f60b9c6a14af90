def test_parents_are_listed_with_owners_first(co_parent, owner, outsider, co_parent_client):
    assert co_parent_client.get("/parents").json() == [
        {"id": str(owner.id), "email": owner.email, "is_owner": True},
        {"id": str(co_parent.id), "email": co_parent.email, "is_owner": False},
    ]


def test_owner_makes_a_co_parent_an_owner(owner_client, co_parent):
    owner_client.post(f"/parents/{co_parent.id}/ownership")

    assert [parent["is_owner"] for parent in owner_client.get("/parents").json()] == [True, True]


def test_co_parent_cannot_grant_ownership(co_parent_client, co_parent):
    assert co_parent_client.post(f"/parents/{co_parent.id}/ownership").status_code == 403


def test_another_households_parent_is_not_found(outsider_client, co_parent):
    assert outsider_client.post(f"/parents/{co_parent.id}/ownership").status_code == 404
