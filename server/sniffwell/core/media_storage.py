"""Where image files are kept."""

import os
from pathlib import Path
from typing import Protocol


class MediaStorage(Protocol):
    """Files by key. Callers generate or validate every key. Failures raise OSError."""

    def write_file(self, key: str, content: bytes) -> None: ...

    def read_file(self, key: str) -> bytes | None: ...

    def delete_file(self, key: str) -> None: ...


class DirectoryMediaStorage:
    def __init__(self, directory: Path) -> None:
        self._directory = directory

    def write_file(self, key: str, content: bytes) -> None:
        path = self._directory / key
        path.parent.mkdir(parents=True, exist_ok=True)
        with path.open("wb") as file:
            file.write(content)
            # The file must be durable before its URL is given to a client or a product.
            file.flush()
            os.fsync(file.fileno())

    def read_file(self, key: str) -> bytes | None:
        try:
            return (self._directory / key).read_bytes()
        except FileNotFoundError:
            return None

    def delete_file(self, key: str) -> None:
        (self._directory / key).unlink(missing_ok=True)
