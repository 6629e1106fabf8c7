"""Exports the trained networks as the ONNX files that `app.vision.networks` runs."""

from io import BytesIO
from pathlib import Path

import numpy as np
import onnx
import torch
from onnx import TensorProto, helper, numpy_helper
from torch import Tensor, nn

from app.vision.color_statistics import COLOR_STATISTIC_COUNT
from app.vision.framing import CLOSE_UP_SIZE, NETWORK_SIZE
from app.vision.labels import TYPE_CLASS_COUNT
from training.backbone import normalize_images

OPSET_VERSION = 17
# Small layers are sensitive to rounding, and add little to the file.
MIN_QUANTIZED_WEIGHT_COUNT = 50_000


class ByteImageAdapter(nn.Module):
    """Lets `network` take uint8 (N, H, W, 3) images as its first input."""

    def __init__(self, network: nn.Module) -> None:
        super().__init__()
        self.network = network

    def forward(self, images: Tensor, *other_inputs: Tensor) -> Tensor | tuple[Tensor, ...]:
        outputs: Tensor | tuple[Tensor, ...] = self.network(normalize_images(images), *other_inputs)
        return outputs


def store_weights_as_int8(graph: onnx.GraphProto) -> None:
    """Quantize large layers per output channel. ONNX Runtime restores float32 at load time."""
    for weight in list(graph.initializer):
        name, values = weight.name, numpy_helper.to_array(weight)
        if weight.data_type != TensorProto.FLOAT or values.size < MIN_QUANTIZED_WEIGHT_COUNT:
            continue
        maxima = np.abs(values).max(axis=tuple(range(1, values.ndim)), keepdims=True)
        scales = maxima.clip(min=1e-12) / 127
        quantized_values = (values / scales).round().astype(np.int8)
        weight.CopyFrom(numpy_helper.from_array(quantized_values, f"{name}_int8"))
        graph.initializer.append(numpy_helper.from_array(scales, f"{name}_scales"))
        cast = helper.make_node("Cast", [f"{name}_int8"], [f"{name}_float"], to=TensorProto.FLOAT)
        graph.node.insert(0, cast)
        graph.node.insert(1, helper.make_node("Mul", [f"{name}_float", f"{name}_scales"], [name]))


def export_network(
    network: nn.Module, inputs: dict[str, Tensor], path: Path, has_variable_size: bool
) -> None:
    buffer = BytesIO()
    torch.onnx.export(
        network.eval(),
        tuple(inputs.values()),
        buffer,
        input_names=list(inputs),
        dynamic_axes={"images": {1: "size", 2: "size"}} if has_variable_size else None,
        opset_version=OPSET_VERSION,
        dynamo=False,
    )
    model = onnx.load_from_string(buffer.getvalue())
    for output in model.graph.output:
        # The exporter gives the variable dimensions of differently sized outputs the same name.
        output.type.tensor_type.ClearField("shape")
    store_weights_as_int8(model.graph)
    onnx.save(model, path)


def export_model(
    segmenter: nn.Module,
    refiner: nn.Module,
    type_classifier: nn.Module,
    color_classifier: nn.Module,
    model_directory: Path,
) -> None:
    image_inputs = {"images": torch.zeros(1, NETWORK_SIZE, NETWORK_SIZE, 3, dtype=torch.uint8)}
    refiner_inputs = {
        "images": torch.zeros(1, CLOSE_UP_SIZE, CLOSE_UP_SIZE, 3, dtype=torch.uint8),
        "coarse_masks": torch.zeros(1, 1, CLOSE_UP_SIZE, CLOSE_UP_SIZE),
    }
    color_inputs = {
        "statistics": torch.zeros(1, COLOR_STATISTIC_COUNT),
        "type_probabilities": torch.zeros(1, TYPE_CLASS_COUNT),
    }
    model_directory.mkdir(parents=True, exist_ok=True)
    for name, network, inputs in (
        ("segmenter", ByteImageAdapter(segmenter), image_inputs),
        ("refiner", ByteImageAdapter(refiner), refiner_inputs),
        ("type_classifier", ByteImageAdapter(type_classifier), image_inputs),
        ("color_classifier", color_classifier, color_inputs),
    ):
        path = model_directory / f"{name}.onnx"
        export_network(network, inputs, path, has_variable_size=name == "segmenter")
