import threading

from app.vision.analyzer import GarmentAnalysis


class FakeAnalyzer:
    """Returns `analysis`, or raises `error`, once `release_event` is set."""

    def __init__(self):
        self.analysis = GarmentAnalysis(b"png bytes", ["shirt", "blouse", "polo"], ["#1F3A5F"])
        self.error = None
        self.photos = []
        self.release_event = threading.Event()
        self.release_event.set()

    def analyze(self, photo):
        self.photos.append(photo)
        self.release_event.wait()
        if self.error:
            raise self.error
        return self.analysis
