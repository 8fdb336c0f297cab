import importlib
import importlib.util
import pkgutil
from types import ModuleType

import quitus


def import_package_modules(module_name: str) -> list[ModuleType]:
    """Import `quitus.<package>.<module_name>` from every package that has that module."""
    qualified_names = [
        f"quitus.{package.name}.{module_name}"
        for package in pkgutil.iter_modules(quitus.__path__)
        if package.ispkg
    ]
    return [
        importlib.import_module(name) for name in qualified_names if importlib.util.find_spec(name)
    ]
