import asyncio
import threading

from asgiref.sync import sync_to_async

from starnest.core.thread_reuse import ThreadReuseMiddleware


def create_application(handle_request):
    return ThreadReuseMiddleware(lambda *arguments: sync_to_async(handle_request)())


async def test_consecutive_requests_share_a_thread():
    threads = set()
    application = create_application(lambda: threads.add(threading.current_thread()))

    await application({}, None, None)
    await application({}, None, None)

    assert len(threads) == 1


async def test_a_blocked_request_does_not_delay_another():
    barrier = threading.Barrier(2, timeout=10)
    arrival_indexes = []
    application = create_application(lambda: arrival_indexes.append(barrier.wait()))

    await asyncio.gather(application({}, None, None), application({}, None, None))

    assert sorted(arrival_indexes) == [0, 1]
