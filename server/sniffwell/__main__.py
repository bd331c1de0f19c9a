from sniffwell.cli import cli

cli(prog_name="python -m sniffwell")
