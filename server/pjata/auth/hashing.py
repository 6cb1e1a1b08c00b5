"""Hashes one-time codes off the event loop."""

import asyncio
from concurrent.futures import ThreadPoolExecutor

from pwdlib import PasswordHash
from pwdlib.hashers.argon2 import Argon2Hasher

# Each hash allocates 19 MiB, so two threads bound a process at 38 MiB under any number of requests.
HASHER = PasswordHash([Argon2Hasher(time_cost=2, memory_cost=19 * 1024, parallelism=1)])
EXECUTOR = ThreadPoolExecutor(max_workers=2, thread_name_prefix="code-hashing")


async def hash_code(code: str) -> str:
    return await asyncio.get_running_loop().run_in_executor(EXECUTOR, HASHER.hash, code)


async def is_matching_code(code: str, code_hash: str) -> bool:
    return await asyncio.get_running_loop().run_in_executor(EXECUTOR, HASHER.verify, code, code_hash)
