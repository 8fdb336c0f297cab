"""Directory names that extract on any file system."""

import re

from quitus.rendering.file_names import slugify_text

WINDOWS_DEVICE_NAME = re.compile(r"con|prn|aux|nul|com\d|lpt\d", re.IGNORECASE)


def join_slugs(*parts: str) -> str:
    return "_".join(slug for slug in map(slugify_text, parts) if slug)


class UniqueNames:
    """Allocates names that differ from each other even where case is ignored."""

    def __init__(self, *reserved_names: str) -> None:
        self._used_names = {name.lower() for name in reserved_names}

    def allocate_name(self, name: str) -> str:
        candidate, suffix = name, 1
        while candidate.lower() in self._used_names or WINDOWS_DEVICE_NAME.fullmatch(candidate):
            suffix += 1
            candidate = f"{name}-{suffix}"
        self._used_names.add(candidate.lower())
        return candidate
