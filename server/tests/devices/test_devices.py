from starnest.devices.models import TvDevice
from starnest.devices.tasks import purge_unused_devices
from tests.factories import TvDeviceFactory


def test_a_parent_lists_only_the_tvs_of_the_household(owner_client, tv):
    TvDeviceFactory()

    assert [device["id"] for device in owner_client.get("/tv/devices").json()] == [str(tv.id)]


def test_a_silent_tv_is_offline(owner_client, tv, clock):
    clock.advance(minutes=4)

    assert owner_client.get("/tv/devices").json()[0]["is_online"] is False


def test_a_poll_updates_last_seen_without_a_new_version(owner_client, tv_client, household, clock):
    clock.advance(minutes=4)

    response = tv_client.get("/sync", {"since": household.version})

    [device] = owner_client.get("/tv/devices").json()
    assert (device["last_seen_at"], device["is_online"]) == ("2027-01-11T08:04:00-05:00", True)
    assert response.status_code == 204


def test_a_tv_can_be_renamed(owner_client, tv):
    owner_client.patch(f"/tv/devices/{tv.id}", {"name": "Kitchen"})

    assert owner_client.get("/tv/devices").json()[0]["name"] == "Kitchen"


def test_a_removed_tv_loses_its_token(owner_client, tv_client, tv):
    owner_client.delete(f"/tv/devices/{tv.id}")

    assert tv_client.get("/sync").json()["code"] == "not_authenticated"
    assert owner_client.get("/tv/devices").json() == []


def test_only_devices_unpaired_for_a_day_are_purged(tv, clock):
    TvDeviceFactory(household=None, status="unpaired")
    clock.advance(hours=25)
    recent_device = TvDeviceFactory(household=None, status="unpaired")

    purge_unused_devices()

    assert set(TvDevice.objects.all()) == {tv, recent_device}
