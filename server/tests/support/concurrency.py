from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from threading import Barrier


def run_in_parallel(function, arguments):
    """Call function once per argument, all at the same moment, and return the results in order."""
    arguments = list(arguments)
    barrier = Barrier(len(arguments))

    def call_after_barrier(argument):
        barrier.wait()
        return function(argument)

    with ThreadPoolExecutor(len(arguments)) as executor:
        return list(executor.map(call_after_barrier, arguments))


def count_status_codes(responses):
    return dict(Counter(response.status_code for response in responses))
