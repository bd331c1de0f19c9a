import sys
from io import TextIOWrapper
from typing import cast

from sniffwell.cli import cli

# Commands print cells and names, which the terminal's encoding may lack. stderr already does this.
cast(TextIOWrapper, sys.stdout).reconfigure(errors="backslashreplace")
cli(prog_name="python -m sniffwell")
