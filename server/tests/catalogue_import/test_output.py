import subprocess
import sys


def test_notice_escapes_characters_that_stdout_cannot_encode(
    command_environment, monkeypatch, tmp_path
):
    monkeypatch.setenv("PYTHONIOENCODING", "ascii")
    path = tmp_path / "products.csv"
    path.write_text("name,brand,category,species\nA,B,pâté,dog\nC,D,food,dog\n", "utf-8")

    output = subprocess.check_output([sys.executable, "-m", "sniffwell", "import-products", path])

    assert rb"p\xe2t\xe9" in output
